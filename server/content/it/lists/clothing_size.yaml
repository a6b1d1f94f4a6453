label: Size
picker: choice
default: medium
typed:
  target: '{text}'
  english: size {text}
items:
  extra_small:
    label: Extra small
    target: ics esse
    english: extra small
  small:
    label: Small
    target: esse
    english: small
  medium:
    label: Medium
    target: emme
    english: medium
  large:
    label: Large
    target: elle
    english: large
  extra_large:
    label: Extra large
    target: ics elle
    english: extra large
  extra_extra_large:
    label: Extra extra large
    target: doppia ics elle
    english: extra extra large
