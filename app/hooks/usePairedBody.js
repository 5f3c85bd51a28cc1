/** The profile of the camera in use, or null when none is paired. */
export default function usePairedBody() {
  return null;
}
