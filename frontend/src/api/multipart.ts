// React Native's FormData cannot hold bytes, so a form with one file is laid out here.

export interface MediaFile {
  bytes: Uint8Array;
  type: string;
}

const encode = (text: string) => new TextEncoder().encode(text);

const headOf = (boundary: string, type: string) =>
  encode(
    `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n` +
      `Content-Type: ${type}\r\n\r\n`,
  );

const tailOf = (boundary: string) => encode(`\r\n--${boundary}--\r\n`);

export function formWithFile({ bytes, type }: MediaFile, boundary: string): ArrayBuffer {
  const [head, tail] = [headOf(boundary, type), tailOf(boundary)];
  const form = new Uint8Array(head.length + bytes.length + tail.length);
  form.set(head);
  form.set(bytes, head.length);
  form.set(tail, head.length + bytes.length);
  return form.buffer;
}

/** The inverse of `formWithFile`. */
export function fileInForm(form: ArrayBuffer, boundary: string): MediaFile {
  const start = new TextDecoder().decode(new Uint8Array(form.slice(0, 500)));
  const type = /Content-Type: (.*)/.exec(start)?.[1] ?? '';
  const content = form.slice(headOf(boundary, type).length, -tailOf(boundary).length);
  return { bytes: new Uint8Array(content), type };
}
