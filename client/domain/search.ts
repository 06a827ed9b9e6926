/** The returned function accepts text that holds each word of searchText, in any case. */
export function createSearchMatcher(searchText: string): (text: string) => boolean {
  const words = searchText.toLowerCase().split(/\s+/).filter(Boolean);
  return (text) => {
    const lowerCaseText = text.toLowerCase();
    return words.every((word) => lowerCaseText.includes(word));
  };
}
