/** The part of piexifjs that the app uses. The package ships no types. */
declare module 'piexifjs' {
  export type Rational = [numerator: number, denominator: number];
  type Tags = Record<number, string | number | number[] | Rational[]>;
  export interface ExifData {
    '0th'?: Tags;
    Exif?: Tags;
    GPS?: Tags;
  }
  type GpsTagName =
    | 'GPSVersionID'
    | 'GPSLatitudeRef'
    | 'GPSLatitude'
    | 'GPSLongitudeRef'
    | 'GPSLongitude'
    | 'GPSMapDatum'
    | 'GPSHPositioningError';

  const piexif: {
    ImageIFD: { Orientation: number };
    ExifIFD: { DateTimeOriginal: number };
    GPSIFD: Record<GpsTagName, number>;
    /** Returns the APP1 payload, one byte per character. */
    dump(exif: ExifData): string;
  };
  export default piexif;
}
