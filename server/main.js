import { startServer } from './start.js';

const { url, close } = await startServer();
console.log(`Camera Film Recipe is at ${url}`);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, close);
