label: Colour
picker: choice
default: blue
wordCategories: [colour]
items:
  black:
    label: Black
    target: v černé
    english: in black
  white:
    label: White
    target: v bílé
    english: in white
  grey:
    label: Grey
    target: v šedé
    english: in grey
  red:
    label: Red
    target: v červené
    english: in red
  blue:
    label: Blue
    target: v modré
    english: in blue
  green:
    label: Green
    target: v zelené
    english: in green
  yellow:
    label: Yellow
    target: ve žluté
    english: in yellow
  orange_colour:
    label: Orange
    target: v oranžové
    english: in orange
  pink:
    label: Pink
    target: v růžové
    english: in pink
  purple:
    label: Purple
    target: ve fialové
    english: in purple
  brown:
    label: Brown
    target: v hnědé
    english: in brown
  beige:
    label: Beige
    target: v béžové
    english: in beige
