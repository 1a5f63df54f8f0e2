// The part of pdfmake's document definition that survives JSON. Its own type declarations are not
// used here, because they would bring the DOM and Node globals into the app's type check.

export type Alignment = 'left' | 'center' | 'right' | 'justify';
/** Points, a percentage, the content's width (`auto`), or a share of the remaining width (`*`). */
export type Width = number | 'auto' | '*' | `${number}%`;

export interface TextStyle {
  /** `Body` unless set. Text in SVG uses it too. */
  font?: 'Body' | 'Heading';
  fontSize?: number;
  lineHeight?: number;
  bold?: boolean;
  color?: string;
  opacity?: number;
  alignment?: Alignment;
  decoration?: 'underline' | 'lineThrough';
  noWrap?: boolean;
  preserveLeadingSpaces?: boolean;
}

export interface NodeOptions extends TextStyle {
  /** Left, top, right, bottom. */
  margin?: [number, number, number, number];
  /** Of a column or an image. */
  width?: Width;
  pageBreak?: 'before' | 'after';
  /** Takes effect from this node's `pageBreak` on. */
  pageOrientation?: 'portrait' | 'landscape';
  unbreakable?: boolean;
  /** Marks a heading, which moves to the next page instead of ending one. */
  headlineLevel?: 1;
  absolutePosition?: { x: number; y: number };
  // For table cells.
  fillColor?: string;
  colSpan?: number;
  rowSpan?: number;
  verticalAlignment?: 'top' | 'middle' | 'bottom';
}

export interface Table {
  /** A cell that a span covers is `''`. */
  body: Content[][];
  widths: Width[];
  heights?: number | number[];
  headerRows?: number;
  /** Body rows that must fit on the page of the header. */
  keepWithHeaderRows?: number;
  dontBreakRows?: boolean;
}

/** Layouts are functions, so they are named here and defined in the worker. */
export type TableLayoutName = 'grid' | 'rows' | 'innerRules' | 'panel' | 'noBorders';

export interface ImageNode extends NodeOptions {
  /** A path under the data root. The worker turns the image upright and downscales it to `fit`. */
  image: string;
  fit: [number, number];
}

export type ContentNode =
  | ImageNode
  | (NodeOptions &
      (
        | { text: Content }
        | { stack: Content[] }
        | { columns: Content[]; columnGap?: number }
        | { ul: Content[] }
        | { ol: Content[] }
        | { table: Table; layout: TableLayoutName }
        | { svg: string; fit?: [number, number] }
      ));

export type Content = string | ContentNode | Content[];
