label: Place
picker: choice
default: supermarket
wordCategories: [place]
