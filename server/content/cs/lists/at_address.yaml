label: Address
picker: choice
default: this_address
typed:
  target: na adrese {text}
  english: at {text}
items:
  this_address:
    label: This address
    target: na téhle adrese
    english: at this address
