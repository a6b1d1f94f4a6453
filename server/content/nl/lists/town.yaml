label: Town
picker: choice
default: amsterdam
typed:
  target: '{text}'
  english: '{text}'
items:
  amsterdam:
    label: Amsterdam
    target: Amsterdam
    english: Amsterdam
  rotterdam:
    label: Rotterdam
    target: Rotterdam
    english: Rotterdam
  the_hague:
    label: The Hague
    target: Den Haag
    english: The Hague
  utrecht:
    label: Utrecht
    target: Utrecht
    english: Utrecht
  haarlem:
    label: Haarlem
    target: Haarlem
    english: Haarlem
  leiden:
    label: Leiden
    target: Leiden
    english: Leiden
  delft:
    label: Delft
    target: Delft
    english: Delft
  groningen:
    label: Groningen
    target: Groningen
    english: Groningen
  maastricht:
    label: Maastricht
    target: Maastricht
    english: Maastricht
  eindhoven:
    label: Eindhoven
    target: Eindhoven
    english: Eindhoven
  arnhem:
    label: Arnhem
    target: Arnhem
    english: Arnhem
  nijmegen:
    label: Nijmegen
    target: Nijmegen
    english: Nijmegen
  breda:
    label: Breda
    target: Breda
    english: Breda
  tilburg:
    label: Tilburg
    target: Tilburg
    english: Tilburg
  den_bosch:
    label: Den Bosch
    target: Den Bosch
    english: Den Bosch
  zwolle:
    label: Zwolle
    target: Zwolle
    english: Zwolle
  amersfoort:
    label: Amersfoort
    target: Amersfoort
    english: Amersfoort
  alkmaar:
    label: Alkmaar
    target: Alkmaar
    english: Alkmaar
  gouda:
    label: Gouda
    target: Gouda
    english: Gouda
  dordrecht:
    label: Dordrecht
    target: Dordrecht
    english: Dordrecht
  leeuwarden:
    label: Leeuwarden
    target: Leeuwarden
    english: Leeuwarden
  middelburg:
    label: Middelburg
    target: Middelburg
    english: Middelburg
  zandvoort:
    label: Zandvoort
    target: Zandvoort
    english: Zandvoort
  enschede:
    label: Enschede
    target: Enschede
    english: Enschede
  apeldoorn:
    label: Apeldoorn
    target: Apeldoorn
    english: Apeldoorn
  deventer:
    label: Deventer
    target: Deventer
    english: Deventer
  hoorn:
    label: Hoorn
    target: Hoorn
    english: Hoorn
  den_helder:
    label: Den Helder
    target: Den Helder
    english: Den Helder
  valkenburg:
    label: Valkenburg
    target: Valkenburg
    english: Valkenburg
  brussels:
    label: Brussels
    target: Brussel
    english: Brussels
  antwerp:
    label: Antwerp
    target: Antwerpen
    english: Antwerp
  ghent:
    label: Ghent
    target: Gent
    english: Ghent
  bruges:
    label: Bruges
    target: Brugge
    english: Bruges
  leuven:
    label: Leuven
    target: Leuven
    english: Leuven
  ostend:
    label: Ostend
    target: Oostende
    english: Ostend
  mechelen:
    label: Mechelen
    target: Mechelen
    english: Mechelen
  hasselt:
    label: Hasselt
    target: Hasselt
    english: Hasselt
  kortrijk:
    label: Kortrijk
    target: Kortrijk
    english: Kortrijk
  ypres:
    label: Ypres
    target: Ieper
    english: Ypres
  knokke:
    label: Knokke
    target: Knokke
    english: Knokke
  blankenberge:
    label: Blankenberge
    target: Blankenberge
    english: Blankenberge
  liege:
    label: Liège
    target: Luik
    english: Liège
