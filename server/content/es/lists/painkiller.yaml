label: Medicine
picker: choice
default: paracetamol
typed:
  target: '{text}'
  english: '{text}'
items:
  paracetamol:
    label: Paracetamol
    target: paracetamol
    english: paracetamol
  ibuprofen:
    label: Ibuprofen
    target: ibuprofeno
    english: ibuprofen
  aspirin:
    label: Aspirin
    target: aspirina
    english: aspirin
  naproxen:
    label: Naproxen
    target: naproxeno
    english: naproxen
  diclofenac:
    label: Diclofenac
    target: diclofenaco
    english: diclofenac
  metamizole:
    label: Metamizole
    target: metamizol
    english: metamizole
  codeine:
    label: Codeine
    target: codeína
    english: codeine
  tramadol:
    label: Tramadol
    target: tramadol
    english: tramadol
