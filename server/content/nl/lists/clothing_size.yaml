label: Size
picker: choice
default: medium
items:
  extra_small:
    label: Extra small
    target: extra small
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
    target: extra large
    english: extra large
  size_34:
    label: '34'
    target: vierendertig
    english: '34'
  size_36:
    label: '36'
    target: zesendertig
    english: '36'
  size_38:
    label: '38'
    target: achtendertig
    english: '38'
  size_40:
    label: '40'
    target: veertig
    english: '40'
  size_42:
    label: '42'
    target: tweeënveertig
    english: '42'
  size_44:
    label: '44'
    target: vierenveertig
    english: '44'
  size_46:
    label: '46'
    target: zesenveertig
    english: '46'
  size_48:
    label: '48'
    target: achtenveertig
    english: '48'
  size_50:
    label: '50'
    target: vijftig
    english: '50'
  size_52:
    label: '52'
    target: tweeënvijftig
    english: '52'
  size_54:
    label: '54'
    target: vierenvijftig
    english: '54'
