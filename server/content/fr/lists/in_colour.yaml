label: Colour
picker: choice
default: blue
wordCategories: [colour]
items:
  black:
    target: en noir
    pronunciation: ahn nwahr
    english: black
  white:
    target: en blanc
    pronunciation: ahn blahn
    english: white
  grey:
    target: en gris
    pronunciation: ahn gree
    english: grey
  red:
    target: en rouge
    pronunciation: ahn roozh
    english: red
  blue:
    target: en bleu
    pronunciation: ahn bluh
    english: blue
  green:
    target: en vert
    pronunciation: ahn vehr
    english: green
  yellow:
    target: en jaune
    pronunciation: ahn zhohnn
    english: yellow
  orange_colour:
    target: en orange
    pronunciation: ahn noh-rahnzh
    english: orange
  pink:
    target: en rose
    pronunciation: ahn rohz
    english: pink
  purple:
    target: en violet
    pronunciation: ahn vyoh-leh
    english: purple
  brown:
    target: en marron
    pronunciation: ahn mah-rohn
    english: brown
  beige:
    target: en beige
    pronunciation: ahn behzh
    english: beige
