label: Colour
picker: choice
default: black
wordCategories: [colour]
items:
  black:
    target: de cor preta
    english: black
  white:
    target: de cor branca
    english: white
  grey:
    target: de cor cinzenta
    english: grey
  red:
    target: de cor vermelha
    english: red
  blue:
    target: de cor azul
    english: blue
  green:
    target: de cor verde
    english: green
  yellow:
    target: de cor amarela
    english: yellow
  orange_colour:
    target: cor de laranja
    english: orange
  pink:
    target: cor-de-rosa
    english: pink
  purple:
    target: de cor roxa
    english: purple
  brown:
    target: de cor castanha
    english: brown
  beige:
    target: de cor bege
    english: beige
