label: Size
picker: choice
default: medium
items:
  extra_small:
    label: Extra small
    target: ekstra small
    english: extra small
  small:
    label: Small
    target: small
    english: small
  medium:
    label: Medium
    target: medium
    english: medium
  large:
    label: Large
    target: large
    english: large
  extra_large:
    label: Extra large
    target: ekstra large
    english: extra large
  size_34:
    label: Size 34
    target: otuz dört
    english: size 34
  size_36:
    label: Size 36
    target: otuz altı
    english: size 36
  size_38:
    label: Size 38
    target: otuz sekiz
    english: size 38
  size_40:
    label: Size 40
    target: kırk
    english: size 40
  size_42:
    label: Size 42
    target: kırk iki
    english: size 42
  size_44:
    label: Size 44
    target: kırk dört
    english: size 44
  size_46:
    label: Size 46
    target: kırk altı
    english: size 46
  size_48:
    label: Size 48
    target: kırk sekiz
    english: size 48
  size_50:
    label: Size 50
    target: elli
    english: size 50
  size_52:
    label: Size 52
    target: elli iki
    english: size 52
  size_54:
    label: Size 54
    target: elli dört
    english: size 54
