const FONT_URLS = {
  'Bitter-Bold': new URL('../../assets/fonts/Bitter-Bold.ttf', import.meta.url),
  'Bitter-Regular': new URL(
    '../../assets/fonts/Bitter-Regular.ttf',
    import.meta.url,
  ),
  'SourceSans3-Regular': new URL(
    '../../assets/fonts/SourceSans3-Regular.ttf',
    import.meta.url,
  ),
  'SourceSans3-SemiBold': new URL(
    '../../assets/fonts/SourceSans3-SemiBold.ttf',
    import.meta.url,
  ),
  MaterialDesignIcons: new URL(
    '../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
    import.meta.url,
  ),
};

export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) => {
      document.fonts.add(await new FontFace(family, `url(${url})`).load());
    }),
  );
}
