label: Size
picker: choice
default: medium
typed:
  target: '{text}'
  english: size {text}
items:
  extra_small:
    label: Extra small
    target: extra pequeno
    english: extra small
  small:
    label: Small
    target: pequeno
    english: small
  medium:
    label: Medium
    target: médio
    english: medium
  large:
    label: Large
    target: grande
    english: large
  extra_large:
    label: Extra large
    target: extra grande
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
