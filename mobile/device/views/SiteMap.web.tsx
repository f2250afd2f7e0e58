// react-native-maps crashes a page. Callers draw the site diagram in its place.
export const hasNativeMap = false;
export const putsMapInPdf = false;

export function SiteMap(): null {
  return null;
}
