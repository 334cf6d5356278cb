export function useAccount(): { uid: string } | null {
  return null;
}
