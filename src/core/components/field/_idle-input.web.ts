/** The page's tap guard already covers a browser's inputs. */
export const IDLE_INPUT = null;
