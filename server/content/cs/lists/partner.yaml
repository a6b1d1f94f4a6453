label: Partner
picker: choice
default: female_partner
items:
  female_partner:
    label: Partner (female)
    target: moje partnerka
    english: my partner
  male_partner:
    label: Partner (male)
    target: můj partner
    english: my partner
  wife:
    label: Wife
    target: moje manželka
    english: my wife
  husband:
    label: Husband
    target: můj manžel
    english: my husband
