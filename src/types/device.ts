import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface RandomSource {
  createUuid(): string;
  createBytes(byteCount: number): Uint8Array;
}

interface ResizedImage {
  /** A temporary file. */
  uri: string;
  width: number;
  height: number;
}

export interface ImageResizer {
  /** Returns an upright JPEG without metadata. An image within `maxEdge` is not enlarged. */
  resizeToJpeg(sourceUri: string, options: { maxEdge: number; quality: number }): Promise<ResizedImage>;
}

export type PhotoSource = 'camera' | 'library';
export type PhotoPickResult = { status: 'picked'; uris: string[] } | { status: 'cancelled' | 'denied' };

export interface PhotoPicker {
  /** Some Android pickers ignore `maxCount`, so the caller must handle a longer result. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
  /** Returns the photos of a picker during which Android destroyed the app's activity. */
  takePendingPhotoUris(): Promise<string[]>;
}

export interface PrintJob {
  /**
   * iOS scales the content to the page width and rounds the page height down. For true size and no
   * blank pages, make each page's box exactly `pageWidthMm` wide and 0.5 mm less than `pageHeightMm` high.
   */
  html: string;
  pageWidthMm: number;
  pageHeightMm: number;
}

export interface Printer {
  /**
   * Opens the system print dialog. Rejects if printing fails, but not if the user cancels. Resolves to
   * `unknown` if the system does not report how the dialog was closed.
   */
  printHtml(job: PrintJob): Promise<'submitted' | 'cancelled' | 'unknown'>;
}

export interface PdfJob extends Pick<PrintJob, 'pageWidthMm' | 'pageHeightMm'> {
  /** A document with a `head` and no `@page` rule. iOS prints no image from a `file://` URI. */
  html: string;
  marginMm: number;
  fileName: string;
}

export interface PdfRenderer {
  /** Returns the URI of a temporary file for `FileSharer`. */
  renderPdf(job: PdfJob): Promise<string>;
}

export interface FileSharer {
  /** Opens the system share sheet for the temporary file at `uri`. */
  shareFile(file: { uri: string; fileName: string; mimeType: string }): Promise<void>;
}

export type BeepKind = 'success' | 'warning';

export interface Beeper {
  /** Mixes with other apps' audio, and makes no sound in silent mode. */
  playBeep(kind: BeepKind): Promise<void>;
}

export interface LinkSource {
  /** Returns the URL that launched the app, if one did. */
  getInitialUrl(): Promise<string | null>;
  /** Reports the URLs that are opened while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type AuthenticationResult = 'authenticated' | 'rejected' | 'noPasscode';

export interface DeviceAuthenticator {
  /** Opens the system prompt for biometrics or the device's passcode. Cancelling it gives `rejected`. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
}

/** The user's choice. The reporter stores it, because native crash reporting starts before JavaScript. */
export interface CrashCollection {
  isEnabled: () => boolean;
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

export interface CrashReporter {
  /** Absent in a build that cannot send reports. */
  collection?: CrashCollection;
  /** Reports the error's type and stack frames. Its message may hold user text and is not sent. */
  reportError(error: unknown): void;
}

/** Mounted while the picker is open: an inline view on iOS, a dialog on Android. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  accessibilityLabel: string;
  colorScheme: 'dark' | 'light';
  accentColor: string;
  onChange: (value: Date) => void;
  /** The dialog has closed and should be unmounted. The inline view never calls this. */
  onClose: () => void;
}

export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
