label: Address
picker: choice
default: this_address
typed:
  target: die Adresse {text}
  english: the address {text}
items:
  this_address:
    label: This address
    target: diese Adresse
    english: this address
