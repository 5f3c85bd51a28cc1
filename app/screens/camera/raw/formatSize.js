export const formatSize = (bytes) => `${(bytes / 1e6).toFixed(1)} MB`;
