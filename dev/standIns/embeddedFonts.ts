import { readBlob } from "./objectUrls";
import { oncePer } from "@/utils/once";

const asDataUri = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

const embed = oncePer(async ({ cssText }: CSSFontFaceRule) => {
  const url = /url\("(.+?)"\)/.exec(cssText)?.[1];
  return url ? cssText.replace(url, await asDataUri(await readBlob(url))) : cssText;
});

const familiesIn = (style: CSSStyleDeclaration) =>
  style.getPropertyValue("font-family").replaceAll('"', "").split(", ");

/** CSS for the faces that a view uses. A capture is an SVG image, which can fetch no font. */
export async function embeddedFontsOf(view: HTMLElement): Promise<string> {
  const used = new Set(
    [...view.querySelectorAll("*")].flatMap((node) => familiesIn(getComputedStyle(node))),
  );
  const faces = [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter((rule) => rule instanceof CSSFontFaceRule)
    .filter(({ style }) => familiesIn(style).some((family) => used.has(family)));
  return (await Promise.all(faces.map(embed))).join("\n");
}
