/** The page's tap guard already covers a browser's inputs. */
export function Cover(): null {
  return null;
}
