label: Size
picker: choice
default: medium
typed:
  target: '{text}'
  english: size {text}
items:
  extra_small:
    target: XS
    pronunciation: sheez-E-suh
    audioText: xis ésse
    english: extra small
  small:
    target: S
    pronunciation: E-suh
    audioText: ésse
    english: small
  medium:
    target: M
    pronunciation: E-muh
    audioText: éme
    english: medium
  large:
    target: L
    pronunciation: E-luh
    audioText: éle
    english: large
  extra_large:
    target: XL
    pronunciation: sheez-E-luh
    audioText: xis éle
    english: extra large
  size_34:
    label: Size 34
    target: trinta e quatro
    english: size 34
  size_36:
    label: Size 36
    target: trinta e seis
    english: size 36
  size_38:
    label: Size 38
    target: trinta e oito
    english: size 38
  size_40:
    label: Size 40
    target: quarenta
    english: size 40
  size_42:
    label: Size 42
    target: quarenta e dois
    english: size 42
  size_44:
    label: Size 44
    target: quarenta e quatro
    english: size 44
  size_46:
    label: Size 46
    target: quarenta e seis
    english: size 46
  size_48:
    label: Size 48
    target: quarenta e oito
    english: size 48
