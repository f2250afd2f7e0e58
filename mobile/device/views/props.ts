import type { Position, WallTime } from '@detention/core';
import type { StyleProp, TextStyle, ViewStyle } from 'react-native';

export interface MapMarker extends Position {
  label: string;
}

export interface SiteMapProps {
  pin: Position | null;
  markers: readonly MapMarker[];
  pinColor: string;
  markerColor: string;
  style?: StyleProp<ViewStyle>;
  /** Makes the map one to pan and tap. Without it the map is a still picture that scrolls with the page. */
  onPick?(position: Position): void;
  /** Gets the map as a data URI once its tiles are in, and only where `putsMapInPdf`. */
  onSnapshot?(dataUri: string): void;
}

export interface HtmlViewProps {
  /** A whole document, with a head. */
  html: string;
  title: string;
  style?: StyleProp<ViewStyle>;
}

/** Wall time in and out: the caller knows the zone. */
export interface DateTimeInputProps {
  label: string;
  value: WallTime | null;
  onChange(wall: WallTime | null): void;
  mode: 'datetime' | 'date';
  /** Where the phone's picker opens while there is no value. */
  defaultValue: WallTime;
  style?: StyleProp<ViewStyle>;
  textStyle?: StyleProp<TextStyle>;
  isDark: boolean;
}
