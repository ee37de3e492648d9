import iconFontUrl from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url";

const urlByPath = {
  ...import.meta.glob<string>("../../assets/fonts/*.ttf", {
    eager: true,
    query: "?url",
    import: "default",
  }),
  "MaterialDesignIcons.ttf": iconFontUrl,
};

/** Registers each font under its file name, as Android does. */
export async function loadFonts(): Promise<void> {
  const fonts = Object.entries(urlByPath).map(([path, url]) => {
    const family = path.split("/").at(-1)!.replace(".ttf", "");
    return new FontFace(family, `url(${url})`).load();
  });
  for (const font of await Promise.all(fonts)) document.fonts.add(font);
}
