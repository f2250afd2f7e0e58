export { DateTimeInput } from './DateTimeInput';
export { HtmlView } from './HtmlView';
export type { DateTimeInputProps, HtmlViewProps, MapMarker, SiteMapProps } from './props';
export { hasNativeMap, putsMapInPdf, SiteMap } from './SiteMap';
