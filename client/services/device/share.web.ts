/** Most desktop browsers have no share sheet, and a page on plain HTTP has no clipboard either. */
export async function shareLink(
  title: string,
  url: string,
): Promise<'shared' | 'copied' | 'unavailable'> {
  try {
    if (typeof navigator.share === 'function') {
      await navigator.share({ title, url });
      return 'shared';
    }
    await navigator.clipboard.writeText(url);
    return 'copied';
  } catch (error) {
    const closedByUser = (error as Error).name === 'AbortError';
    return closedByUser ? 'shared' : 'unavailable';
  }
}
