label: Address
picker: choice
default: this_address
typed:
  target: 'σε αυτή τη διεύθυνση: {text}'
  english: 'this address: {text}'
items:
  this_address:
    label: This address
    target: σε αυτή τη διεύθυνση
    english: this address
