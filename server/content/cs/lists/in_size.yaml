label: Size
picker: choice
default: medium
items:
  extra_small:
    label: Extra small
    target: ve velikosti iks es
    english: in extra small
  small:
    label: Small
    target: ve velikosti es
    english: in small
  medium:
    label: Medium
    target: ve velikosti em
    english: in medium
  large:
    label: Large
    target: ve velikosti el
    english: in large
  extra_large:
    label: Extra large
    target: ve velikosti iks el
    english: in extra large
  double_extra_large:
    label: Double extra large
    target: ve velikosti iks iks el
    english: in double extra large
