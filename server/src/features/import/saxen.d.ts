/** The package ships no types. This is the part of its proxy mode that is used. */
declare module 'saxen' {
  interface Element {
    name: string;
    attrs: Record<string, string | undefined>;
  }
  type Decode = (text: string) => string;

  export class Parser {
    constructor(options: { proxy: true });
    on(event: 'openTag' | 'closeTag', listener: (element: Element, decode: Decode) => void): this;
    on(event: 'text', listener: (text: string, decode: Decode) => void): this;
    write(xml: string): this;
    end(): unknown;
  }
}
