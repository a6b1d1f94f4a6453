label: Size
picker: choice
default: medium
items:
  extra_small:
    label: Extra small
    target: ve velikosti XS
    pronunciation: VE-ve-li-kos-tyi iks es
    audioText: ve velikosti iks es
    english: in extra small
  small:
    label: Small
    target: ve velikosti S
    pronunciation: VE-ve-li-kos-tyi es
    audioText: ve velikosti es
    english: in small
  medium:
    label: Medium
    target: ve velikosti M
    pronunciation: VE-ve-li-kos-tyi em
    audioText: ve velikosti em
    english: in medium
  large:
    label: Large
    target: ve velikosti L
    pronunciation: VE-ve-li-kos-tyi el
    audioText: ve velikosti el
    english: in large
  extra_large:
    label: Extra large
    target: ve velikosti XL
    pronunciation: VE-ve-li-kos-tyi iks el
    audioText: ve velikosti iks el
    english: in extra large
  double_extra_large:
    label: Double extra large
    target: ve velikosti XXL
    pronunciation: VE-ve-li-kos-tyi iks iks el
    audioText: ve velikosti iks iks el
    english: in double extra large
