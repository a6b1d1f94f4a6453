label: Size
picker: choice
default: medium
items:
  extra_small:
    label: Extra small
    target: en très petite taille
    pronunciation: ahn treh puh-teet tahy
    english: extra small
  small:
    label: Small
    target: en taille S
    pronunciation: ahn tahy ehs
    english: small
  medium:
    label: Medium
    target: en taille M
    pronunciation: ahn tahy ehm
    english: medium
  large:
    label: Large
    target: en taille L
    pronunciation: ahn tahy ehl
    english: large
  extra_large:
    label: Extra large
    target: en très grande taille
    pronunciation: ahn treh grahnd tahy
    english: extra large
  size_34:
    label: '34'
    target: en trente-quatre
    pronunciation: ahn trahnt-kahtr
    english: size 34
  size_36:
    label: '36'
    target: en trente-six
    pronunciation: ahn trahnt-sees
    english: size 36
  size_38:
    label: '38'
    target: en trente-huit
    pronunciation: ahn trahnt-weet
    english: size 38
  size_40:
    label: '40'
    target: en quarante
    pronunciation: ahn kah-rahnt
    english: size 40
  size_42:
    label: '42'
    target: en quarante-deux
    pronunciation: ahn kah-rahnt-duh
    english: size 42
  size_44:
    label: '44'
    target: en quarante-quatre
    pronunciation: ahn kah-rahnt-kahtr
    english: size 44
  size_46:
    label: '46'
    target: en quarante-six
    pronunciation: ahn kah-rahnt-sees
    english: size 46
  size_48:
    label: '48'
    target: en quarante-huit
    pronunciation: ahn kah-rahnt-weet
    english: size 48
  size_50:
    label: '50'
    target: en cinquante
    pronunciation: ahn san-kahnt
    english: size 50
  size_52:
    label: '52'
    target: en cinquante-deux
    pronunciation: ahn san-kahnt-duh
    english: size 52
