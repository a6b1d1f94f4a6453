label: Address
picker: choice
default: this_address
typed:
  target: zur Adresse {text}
  english: to {text}
items:
  this_address:
    label: This address
    target: zu dieser Adresse
    english: to this address
