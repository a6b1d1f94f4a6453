label: Colour
picker: choice
default: black
items:
  black:
    label: Black
    target: schwarz
    english: black
  white:
    label: White
    target: weiß
    english: white
  grey:
    label: Grey
    target: grau
    english: grey
  red:
    label: Red
    target: rot
    english: red
  blue:
    label: Blue
    target: blau
    english: blue
  green:
    label: Green
    target: grün
    english: green
  yellow:
    label: Yellow
    target: gelb
    english: yellow
  orange:
    label: Orange
    target: orange
    english: orange
  pink:
    label: Pink
    target: rosa
    english: pink
  purple:
    label: Purple
    target: lila
    english: purple
  brown:
    label: Brown
    target: braun
    english: brown
  beige:
    label: Beige
    target: beige
    english: beige
