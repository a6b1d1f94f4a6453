label: Address
picker: choice
default: this_address
typed:
  target: an der Adresse {text}
  english: at {text}
items:
  this_address:
    label: This address
    target: an dieser Adresse
    english: at this address
