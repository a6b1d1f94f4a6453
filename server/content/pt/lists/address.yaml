label: Address
picker: choice
default: this_address
typed:
  target: 'esta morada: {text}'
  english: 'this address: {text}'
items:
  this_address:
    label: This address
    target: esta morada
    english: this address
