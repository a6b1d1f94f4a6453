label: Colour
picker: choice
default: black
wordCategories: [colour]
items:
  black:
    label: Black
    target: μαύρο
    english: black
  white:
    label: White
    target: άσπρο
    english: white
  grey:
    label: Grey
    target: γκρι
    english: grey
  red:
    label: Red
    target: κόκκινο
    english: red
  blue:
    label: Blue
    target: μπλε
    english: blue
  green:
    label: Green
    target: πράσινο
    english: green
  yellow:
    label: Yellow
    target: κίτρινο
    english: yellow
  orange_colour:
    label: Orange
    target: πορτοκαλί
    english: orange
  pink:
    label: Pink
    target: ροζ
    english: pink
  purple:
    label: Purple
    target: μοβ
    english: purple
  brown:
    label: Brown
    target: καφέ
    english: brown
  beige:
    label: Beige
    target: μπεζ
    english: beige
