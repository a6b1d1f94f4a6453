label: Country
picker: choice
default: germany
typed:
  target: '{text}'
  english: '{text}'
items:
  united_kingdom:
    label: United Kingdom
    target: het Verenigd Koninkrijk
    english: the United Kingdom
  germany:
    label: Germany
    target: Duitsland
    english: Germany
  france:
    label: France
    target: Frankrijk
    english: France
  spain:
    label: Spain
    target: Spanje
    english: Spain
  italy:
    label: Italy
    target: Italië
    english: Italy
  switzerland:
    label: Switzerland
    target: Zwitserland
    english: Switzerland
  austria:
    label: Austria
    target: Oostenrijk
    english: Austria
  poland:
    label: Poland
    target: Polen
    english: Poland
  czechia:
    label: Czechia
    target: Tsjechië
    english: Czechia
  denmark:
    label: Denmark
    target: Denemarken
    english: Denmark
  belgium:
    label: Belgium
    target: België
    english: Belgium
  netherlands:
    label: Netherlands
    target: Nederland
    english: the Netherlands
