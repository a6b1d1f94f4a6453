label: Destination
picker: choice
default: london
typed:
  target: '{text}'
  english: '{text}'
items:
  london:
    target: Londen
    english: London
  manchester:
    target: Manchester
    english: Manchester
  dublin:
    target: Dublin
    english: Dublin
  paris:
    target: Parijs
    english: Paris
  berlin:
    target: Berlijn
    english: Berlin
  madrid:
    target: Madrid
    english: Madrid
  rome:
    target: Rome
    english: Rome
  new_york:
    target: New York
    english: New York
  toronto:
    target: Toronto
    english: Toronto
