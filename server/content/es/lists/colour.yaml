label: Colour
picker: choice
default: blue
wordCategories: [colour]
items:
  black:
    label: Black
    target: negro
    english: black
  white:
    label: White
    target: blanco
    english: white
  grey:
    label: Grey
    target: gris
    english: grey
  red:
    label: Red
    target: rojo
    english: red
  blue:
    label: Blue
    target: azul
    english: blue
  green:
    label: Green
    target: verde
    english: green
  yellow:
    label: Yellow
    target: amarillo
    english: yellow
  orange_colour:
    label: Orange
    target: naranja
    english: orange
  pink:
    label: Pink
    target: rosa
    english: pink
  purple:
    label: Purple
    target: morado
    english: purple
  brown:
    label: Brown
    target: marrón
    english: brown
  beige:
    label: Beige
    target: beis
    english: beige
