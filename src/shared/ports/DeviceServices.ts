import type { ComponentType } from 'react';
import type { DocumentPicker, FileSystem, ShareSheet } from './files';
import type { MediaPicker, VideoPlayerProps } from './media';
import type { Notifier } from './notifier';
import type { KeyValueStore, TokenStore } from './storage';

export type NetworkMonitor = {
  /** Reports the current state and then each change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
};

export type Clipboard = {
  copyText: (text: string) => void;
};

/** A modal dialog that is open while mounted. Dates are `YYYY-MM-DD`. */
export type DatePickerProps = {
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  confirmLabel: string;
  cancelLabel: string;
  language: string;
  colorScheme: 'light' | 'dark';
  onConfirm: (date: string) => void;
  onCancel: () => void;
};

/** Everything that needs a native module. Each entry point passes its implementation to `App`. */
export type DeviceServices = {
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  network: NetworkMonitor;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  fileSystem: FileSystem;
  documentPicker: DocumentPicker;
  mediaPicker: MediaPicker;
  notifier: Notifier;
  DatePicker: ComponentType<DatePickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
};
