label: Medicine
picker: choice
default: ibuprofen
wordCategories: [medicine]
