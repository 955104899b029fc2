/** A file on the device that `HttpClient` can upload. */
export interface LocalFile {
  name: string;
  /** The MIME type that the system reports. */
  type: string;
  /** In bytes. */
  size: number;
  /** The value that this platform's XMLHttpRequest sends as the file's bytes. */
  body: object;
}

export interface PickedImage extends LocalFile {
  /** A source for `Image`. */
  uri: string;
  width: number;
  height: number;
}

export interface ImagePickerOptions {
  selectionLimit: number;
  /** Also offers videos. A video's `type` starts with `video/`, and `Image` cannot show its `uri`. */
  includesVideos?: boolean;
  /** A phone scales a larger image down until both sides fit this many pixels. */
  maxDimension?: number;
}

/** Opens the photo library. Resolves to no images when the user cancels. */
export type PickImages = (options: ImagePickerOptions) => Promise<PickedImage[]>;

export interface DateTimePickerProps {
  label: string;
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onChange: (value: Date) => void;
}
