label: Without
picker: choice
default: onion
items:
  onion:
    label: Onion
    target: κρεμμύδι
    english: onion
  tomato:
    label: Tomato
    target: ντομάτα
    english: tomato
  chips:
    label: Chips
    target: πατάτες
    english: chips
  lettuce:
    label: Lettuce
    target: μαρούλι
    english: lettuce
  mustard:
    label: Mustard
    target: μουστάρδα
    english: mustard
  sauce:
    label: Sauce
    target: σως
    english: sauce
