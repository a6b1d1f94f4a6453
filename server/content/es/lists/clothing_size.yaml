label: Size
picker: choice
default: medium
items:
  extra_small:
    target: la talla XS
    pronunciation: lah TAH-yah EH-kees EH-seh
    audioText: la talla equis ese
    english: extra small
  small:
    target: la talla pequeña
    english: small
  medium:
    target: la talla mediana
    english: medium
  large:
    target: la talla grande
    english: large
  extra_large:
    target: la talla XL
    pronunciation: lah TAH-yah EH-kees EH-leh
    audioText: la talla equis ele
    english: extra large
  size_34:
    target: la talla treinta y cuatro
    english: size 34
  size_36:
    target: la talla treinta y seis
    english: size 36
  size_38:
    target: la talla treinta y ocho
    english: size 38
  size_40:
    target: la talla cuarenta
    english: size 40
  size_42:
    target: la talla cuarenta y dos
    english: size 42
  size_44:
    target: la talla cuarenta y cuatro
    english: size 44
  size_46:
    target: la talla cuarenta y seis
    english: size 46
  size_48:
    target: la talla cuarenta y ocho
    english: size 48
  size_50:
    target: la talla cincuenta
    english: size 50
  size_52:
    target: la talla cincuenta y dos
    english: size 52
