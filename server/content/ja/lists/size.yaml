label: Size
picker: choice
default: medium
items:
  extra_small:
    target: XSサイズ
    pronunciation: ekkusuesu saizu
    english: extra small
  small:
    target: Sサイズ
    pronunciation: esu saizu
    english: small
  medium:
    target: Mサイズ
    pronunciation: emu saizu
    english: medium
  large:
    target: Lサイズ
    pronunciation: eru saizu
    english: large
  extra_large:
    target: XLサイズ
    pronunciation: ekkusueru saizu
    english: extra large
