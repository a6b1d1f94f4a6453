label: Size
picker: choice
default: medium
items:
  extra_small:
    label: Extra small
    target: έξτρα σμολ
    english: extra small
  small:
    label: Small
    target: σμολ
    english: small
  medium:
    label: Medium
    target: μίντιουμ
    english: medium
  large:
    label: Large
    target: λαρτζ
    english: large
  extra_large:
    label: Extra large
    target: έξτρα λαρτζ
    english: extra large
  size_34:
    label: '34'
    target: νούμερο τριάντα τέσσερα
    english: size 34
  size_36:
    label: '36'
    target: νούμερο τριάντα έξι
    english: size 36
  size_38:
    label: '38'
    target: νούμερο τριάντα οχτώ
    english: size 38
  size_40:
    label: '40'
    target: νούμερο σαράντα
    english: size 40
  size_42:
    label: '42'
    target: νούμερο σαράντα δύο
    english: size 42
  size_44:
    label: '44'
    target: νούμερο σαράντα τέσσερα
    english: size 44
  size_46:
    label: '46'
    target: νούμερο σαράντα έξι
    english: size 46
  size_48:
    label: '48'
    target: νούμερο σαράντα οχτώ
    english: size 48
  size_50:
    label: '50'
    target: νούμερο πενήντα
    english: size 50
  size_52:
    label: '52'
    target: νούμερο πενήντα δύο
    english: size 52
  size_54:
    label: '54'
    target: νούμερο πενήντα τέσσερα
    english: size 54
