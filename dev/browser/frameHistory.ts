/**
 * Replaces this frame's session history with one kept in memory. A browser shares one history among
 * all frames of a tab, so Back on one phone of the studio would also navigate the other.
 */
export function isolateFrameHistory(): void {
  const readEntry = () => ({ state: history.state as unknown, url: location.href });
  let entries = [readEntry()];
  let index = 0;

  history.pushState = (state, title, url) => {
    const previousEntries = [...entries.slice(0, index), readEntry()];
    history.replaceState(state, title, url);
    entries = [...previousEntries, readEntry()];
    index++;
  };

  history.go = (delta = 0) => {
    const target = entries[index + delta];
    if (!target) return;
    index += delta;
    history.replaceState(target.state, '', target.url);
    window.dispatchEvent(new PopStateEvent('popstate', { state: target.state }));
  };
}
