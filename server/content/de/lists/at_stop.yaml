label: Stop
picker: choice
default: airport
typed:
  target: in {text}
  english: at {text}
items:
  airport:
    label: Airport
    target: am Flughafen
    english: at the airport
  main_station:
    label: Main station
    target: am Hauptbahnhof
    english: at the main station
  berlin:
    label: Berlin
    target: in Berlin
    english: at Berlin
  hamburg:
    label: Hamburg
    target: in Hamburg
    english: at Hamburg
  munich:
    label: Munich
    target: in München
    english: at Munich
  cologne:
    label: Cologne
    target: in Köln
    english: at Cologne
  frankfurt:
    label: Frankfurt
    target: in Frankfurt
    english: at Frankfurt
  stuttgart:
    label: Stuttgart
    target: in Stuttgart
    english: at Stuttgart
  dusseldorf:
    label: Düsseldorf
    target: in Düsseldorf
    english: at Düsseldorf
  leipzig:
    label: Leipzig
    target: in Leipzig
    english: at Leipzig
  dresden:
    label: Dresden
    target: in Dresden
    english: at Dresden
  nuremberg:
    label: Nuremberg
    target: in Nürnberg
    english: at Nuremberg
  bremen:
    label: Bremen
    target: in Bremen
    english: at Bremen
  hanover:
    label: Hanover
    target: in Hannover
    english: at Hanover
  heidelberg:
    label: Heidelberg
    target: in Heidelberg
    english: at Heidelberg
  baden_baden:
    label: Baden-Baden
    target: in Baden-Baden
    english: at Baden-Baden
  fussen:
    label: Füssen
    target: in Füssen
    english: at Füssen
  freiburg:
    label: Freiburg
    target: in Freiburg
    english: at Freiburg
  bonn:
    label: Bonn
    target: in Bonn
    english: at Bonn
  mannheim:
    label: Mannheim
    target: in Mannheim
    english: at Mannheim
  potsdam:
    label: Potsdam
    target: in Potsdam
    english: at Potsdam
  lubeck:
    label: Lübeck
    target: in Lübeck
    english: at Lübeck
  augsburg:
    label: Augsburg
    target: in Augsburg
    english: at Augsburg
  regensburg:
    label: Regensburg
    target: in Regensburg
    english: at Regensburg
  wurzburg:
    label: Würzburg
    target: in Würzburg
    english: at Würzburg
  koblenz:
    label: Koblenz
    target: in Koblenz
    english: at Koblenz
  trier:
    label: Trier
    target: in Trier
    english: at Trier
  aachen:
    label: Aachen
    target: in Aachen
    english: at Aachen
  konstanz:
    label: Konstanz
    target: in Konstanz
    english: at Konstanz
  vienna:
    label: Vienna
    target: in Wien
    english: at Vienna
  salzburg:
    label: Salzburg
    target: in Salzburg
    english: at Salzburg
  innsbruck:
    label: Innsbruck
    target: in Innsbruck
    english: at Innsbruck
  graz:
    label: Graz
    target: in Graz
    english: at Graz
  linz:
    label: Linz
    target: in Linz
    english: at Linz
  klagenfurt:
    label: Klagenfurt
    target: in Klagenfurt
    english: at Klagenfurt
  bregenz:
    label: Bregenz
    target: in Bregenz
    english: at Bregenz
  zurich:
    label: Zurich
    target: in Zürich
    english: at Zurich
  bern:
    label: Bern
    target: in Bern
    english: at Bern
  basel:
    label: Basel
    target: in Basel
    english: at Basel
  lucerne:
    label: Lucerne
    target: in Luzern
    english: at Lucerne
  geneva:
    label: Geneva
    target: in Genf
    english: at Geneva
  interlaken:
    label: Interlaken
    target: in Interlaken
    english: at Interlaken
  zermatt:
    label: Zermatt
    target: in Zermatt
    english: at Zermatt
  chur:
    label: Chur
    target: in Chur
    english: at Chur
  prague:
    label: Prague
    target: in Prag
    english: at Prague
  paris:
    label: Paris
    target: in Paris
    english: at Paris
  amsterdam:
    label: Amsterdam
    target: in Amsterdam
    english: at Amsterdam
  milan:
    label: Milan
    target: in Mailand
    english: at Milan
  budapest:
    label: Budapest
    target: in Budapest
    english: at Budapest
