interface ScreenNavigation {
  isFocused(): boolean;
  goBack(): void;
}

/** A second `goBack` from a screen that is already closing would close the screen below it too. */
export function closeScreen(navigation: ScreenNavigation): void {
  if (navigation.isFocused()) navigation.goBack();
}
