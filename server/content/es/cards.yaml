healthTitle:
  target: Información médica
  english: Medical information
addressTitle:
  target: Dirección
  english: Address
precaution:
  target: Por favor, usen sartenes, tablas y utensilios limpios.
  english: Please use clean pans, boards and utensils.
groups:
  allergy:
    title:
      target: Alergia alimentaria grave
      english: Severe food allergy
    statements:
      self:
        target: 'Tengo una alergia grave. No puedo tomar nada que contenga:'
        english: 'I have a severe allergy. I must not have anything containing:'
      son:
        target: 'Mi hijo tiene una alergia grave. No puede tomar nada que contenga:'
        english: 'My son has a severe allergy. He must not have anything containing:'
      daughter:
        target: 'Mi hija tiene una alergia grave. No puede tomar nada que contenga:'
        english: 'My daughter has a severe allergy. She must not have anything containing:'
      malePartner:
        target: 'Mi pareja tiene una alergia grave. Él no puede tomar nada que contenga:'
        english: 'My partner has a severe allergy. He must not have anything containing:'
      femalePartner:
        target: 'Mi pareja tiene una alergia grave. Ella no puede tomar nada que contenga:'
        english: 'My partner has a severe allergy. She must not have anything containing:'
  coeliac:
    title:
      target: Enfermedad celíaca
      english: Coeliac disease
    statements:
      self:
        target: 'Soy celíaco. No puedo tomar nada que contenga:'
        english: 'I have coeliac disease. I must not have anything containing:'
        feminineForm: 'Soy celíaca. No puedo tomar nada que contenga:'
      son:
        target: 'Mi hijo es celíaco. No puede tomar nada que contenga:'
        english: 'My son has coeliac disease. He must not have anything containing:'
      daughter:
        target: 'Mi hija es celíaca. No puede tomar nada que contenga:'
        english: 'My daughter has coeliac disease. She must not have anything containing:'
      malePartner:
        target: 'Mi pareja tiene celiaquía. Él no puede tomar nada que contenga:'
        english: 'My partner has coeliac disease. He must not have anything containing:'
      femalePartner:
        target: 'Mi pareja tiene celiaquía. Ella no puede tomar nada que contenga:'
        english: 'My partner has coeliac disease. She must not have anything containing:'
  intolerance:
    title:
      target: Intolerancia alimentaria
      english: Food intolerance
    statements:
      self:
        target: 'Tengo una intolerancia. Me sienta mal todo lo que lleve:'
        english: 'I have an intolerance. Anything containing these makes me ill:'
      son:
        target: 'Mi hijo tiene una intolerancia. Le sienta mal todo lo que lleve:'
        english: 'My son has an intolerance. Anything containing these makes him ill:'
      daughter:
        target: 'Mi hija tiene una intolerancia. Le sienta mal todo lo que lleve:'
        english: 'My daughter has an intolerance. Anything containing these makes her ill:'
      malePartner:
        target: 'Mi pareja tiene una intolerancia. Le sienta mal todo lo que lleve:'
        english: 'My partner has an intolerance. Anything containing these makes him ill:'
      femalePartner:
        target: 'Mi pareja tiene una intolerancia. Le sienta mal todo lo que lleve:'
        english: 'My partner has an intolerance. Anything containing these makes her ill:'
  diet:
    title:
      target: Dieta
      english: Diet
    statements:
      self:
        target: 'Por elección o por creencias, no tomo:'
        english: 'By choice or belief, I do not eat or drink:'
      son:
        target: 'Por elección o por creencias, mi hijo no toma:'
        english: 'By choice or belief, my son does not eat or drink:'
      daughter:
        target: 'Por elección o por creencias, mi hija no toma:'
        english: 'By choice or belief, my daughter does not eat or drink:'
      malePartner:
        target: 'Por elección o por creencias, mi pareja no toma:'
        english: 'By choice or belief, my partner does not eat or drink:'
      femalePartner:
        target: 'Por elección o por creencias, mi pareja no toma:'
        english: 'By choice or belief, my partner does not eat or drink:'
  condition:
    title:
      target: Estado de salud
      english: Medical conditions
    statements:
      self:
        target: 'Mi situación médica:'
        english: 'My medical conditions:'
      son:
        target: 'Situación médica de mi hijo:'
        english: 'My son’s medical conditions:'
      daughter:
        target: 'Situación médica de mi hija:'
        english: 'My daughter’s medical conditions:'
      malePartner:
        target: 'Situación médica de mi pareja:'
        english: 'My partner’s medical conditions:'
      femalePartner:
        target: 'Situación médica de mi pareja:'
        english: 'My partner’s medical conditions:'
  medicine:
    title:
      target: Medicación
      english: Medicines
    statements:
      self:
        target: 'Uso estos medicamentos:'
        english: 'I take these medicines:'
      son:
        target: 'Mi hijo usa estos medicamentos:'
        english: 'My son takes these medicines:'
      daughter:
        target: 'Mi hija usa estos medicamentos:'
        english: 'My daughter takes these medicines:'
      malePartner:
        target: 'Mi pareja usa estos medicamentos:'
        english: 'My partner takes these medicines:'
      femalePartner:
        target: 'Mi pareja usa estos medicamentos:'
        english: 'My partner takes these medicines:'
  medicineAllergy:
    title:
      target: Alergia a medicamentos
      english: Allergy to medicines
    statements:
      self:
        target: 'Tengo alergia a estas sustancias y no se me deben administrar:'
        english: 'I am allergic to these substances and must not be given them:'
      son:
        target: 'Mi hijo tiene alergia a estas sustancias y no se le deben administrar:'
        english: 'My son is allergic to these substances and must not be given them:'
      daughter:
        target: 'Mi hija tiene alergia a estas sustancias y no se le deben administrar:'
        english: 'My daughter is allergic to these substances and must not be given them:'
      malePartner:
        target: 'Mi pareja tiene alergia a estas sustancias y no se le deben administrar:'
        english: 'My partner is allergic to these substances and must not be given them:'
      femalePartner:
        target: 'Mi pareja tiene alergia a estas sustancias y no se le deben administrar:'
        english: 'My partner is allergic to these substances and must not be given them:'
  access:
    title:
      target: Necesidades de accesibilidad
      english: Access needs
    statements:
      self:
        target: 'Mis necesidades de accesibilidad:'
        english: 'My access needs:'
      son:
        target: 'Necesidades de accesibilidad de mi hijo:'
        english: 'My son’s access needs:'
      daughter:
        target: 'Necesidades de accesibilidad de mi hija:'
        english: 'My daughter’s access needs:'
      malePartner:
        target: 'Necesidades de accesibilidad de mi pareja:'
        english: 'My partner’s access needs:'
      femalePartner:
        target: 'Necesidades de accesibilidad de mi pareja:'
        english: 'My partner’s access needs:'
questions:
  allergy:
    target: ¿Este plato está libre de todo lo que figura en esta tarjeta, incluso de trazas?
    english: Is this dish free of everything on this card, even traces?
    responses:
      - target: No lleva nada de eso, ni siquiera trazas.
        english: It contains none of them, not even traces.
        suitability: suitable
      - target: Lleva al menos una de esas cosas, o podría llevarla.
        english: It contains at least one of them, or may do.
        suitability: unsuitable
      - target: No lo sé. Voy a preguntar.
        english: I don’t know. I’ll ask.
        suitability: unknown
  diet:
    target: ¿Este plato está libre de todo lo que figura en esta tarjeta?
    english: Is this dish free of everything on this card?
    responses:
      - target: No lleva nada de eso.
        english: It contains none of them.
        suitability: suitable
      - target: Lleva al menos una de esas cosas, o podría llevarla.
        english: It contains at least one of them, or may do.
        suitability: unsuitable
      - target: No lo sé. Voy a preguntar.
        english: I don’t know. I’ll ask.
        suitability: unknown
  health:
    target: Por favor, tenga todo esto en cuenta antes de administrar cualquier medicamento o tratamiento.
    english: Please take all of this into account before giving any medicine or treatment.
    responses:
      - target: Entendido, lo tendré en cuenta.
        english: Understood, I’ll take it into account.
      - target: Tengo que consultarlo con un médico.
        english: I need to check with a doctor.
      - target: Enséñeme las cajas de los medicamentos.
        english: Show me the medicine boxes.
  access:
    target: ¿Podría echar una mano, por favor?
    english: Could you help, please?
    responses:
      - target: Sí, ahora mismo.
        english: Yes, right away.
      - target: Un momento, voy a avisar a alguien.
        english: One moment, I’ll get someone.
      - target: Lo siento, aquí no es posible.
        english: Sorry, that isn’t possible here.
  address:
    target: Lléveme a esta dirección, por favor.
    english: Please take me to this address.
    responses:
      - target: De acuerdo, suba.
        english: All right, get in.
      - target: No la conozco. Enséñemela en el mapa.
        english: I don’t know it. Show me on the map.
      - target: Lo siento, no puedo ir hasta allí.
        english: Sorry, I can’t go there.
items:
  gluten:
    target: gluten
    english: gluten
    detail:
      target: 'Trigo, cebada, centeno y avena: también pan, rebozados, croquetas, gazpacho, salmorejo, cerveza y salsas con harina.'
      english: 'Wheat, barley, rye and oats: also bread, batter, croquettes, gazpacho, salmorejo, beer and sauces with flour.'
  wheat:
    target: trigo
    english: wheat
    detail:
      target: También harina, espelta, sémola, pan, pan rallado, pasta y fideos.
      english: Also flour, spelt, semolina, bread, breadcrumbs, pasta and noodles.
  buckwheat:
    target: trigo sarraceno
    english: buckwheat
    detail:
      target: También llamado alforfón. Puede estar en el pan y la pasta sin gluten.
      english: Also called “alforfón”. It may be in gluten-free bread and pasta.
  peanuts:
    target: cacahuetes
    english: peanuts
    detail:
      target: También llamados maní. Incluye el aceite y la crema de cacahuete.
      english: Also called “maní”. This includes peanut oil and peanut butter.
  tree_nuts:
    target: frutos secos
    english: tree nuts
    detail:
      target: 'Almendras, avellanas, nueces, anacardos, pistachos, pacanas, nueces de Brasil, macadamias y piñones: también romesco, picada,
        ajoblanco, turrón y mazapán.'
      english: 'Almonds, hazelnuts, walnuts, cashews, pistachios, pecans, Brazil nuts, macadamias and pine nuts: also romesco, picada, ajoblanco,
        nougat and marzipan.'
  walnut:
    target: nueces
    english: walnuts
    detail:
      target: También en ensaladas, panes y postres.
      english: Also in salads, breads and desserts.
  cashew:
    target: anacardos
    english: cashews
    detail:
      target: También en el pesto y en los quesos veganos.
      english: Also in pesto and vegan cheeses.
  milk:
    target: leche y lácteos
    english: milk and dairy
    detail:
      target: También queso, nata, mantequilla, yogur, bechamel, productos sin lactosa y embutidos con leche en polvo.
      english: Also cheese, cream, butter, yoghurt, béchamel, lactose-free products and sausages with milk powder.
  egg:
    target: huevo
    english: egg
    detail:
      target: También tortilla, mayonesa, alioli, rebozados, flan y bollería.
      english: Also omelette, mayonnaise, aioli, batter, crème caramel and pastries.
  fish:
    target: pescado
    english: fish
    detail:
      target: También atún, anchoas, huevas, caldo de pescado, surimi y aceitunas rellenas.
      english: Also tuna, anchovies, roe, fish stock, surimi and stuffed olives.
  shellfish:
    target: 'marisco: crustáceos y moluscos'
    english: 'shellfish: crustaceans and molluscs'
    detail:
      target: 'Gambas, cangrejo, mejillones, almejas, calamar, sepia y pulpo: también sus caldos y el aceite donde se han frito.'
      english: 'Prawns, crab, mussels, clams, squid, cuttlefish and octopus: also their stock and oil they were fried in.'
  crustaceans:
    target: crustáceos
    english: crustaceans
    detail:
      target: 'Gambas, langostinos, cigalas, cangrejo, bogavante, langosta y percebes: también el caldo de la paella.'
      english: 'Prawns, king prawns, langoustines, crab, lobster, spiny lobster and goose barnacles: also paella stock.'
  prawn:
    target: gambas
    english: prawns
    detail:
      target: También langostinos, camarones, carabineros y el caldo hecho con sus cabezas.
      english: Also king prawns, shrimps, scarlet prawns and stock made from their heads.
  crab:
    target: cangrejo
    english: crab
    detail:
      target: También centollo, nécora, buey de mar y surimi.
      english: Also spider crab, velvet crab, brown crab and surimi.
  molluscs:
    target: moluscos
    english: molluscs
    detail:
      target: 'Mejillones, almejas, ostras, vieiras, calamar, sepia, pulpo y caracoles: también la tinta y los caldos.'
      english: 'Mussels, clams, oysters, scallops, squid, cuttlefish, octopus and snails: also the ink and stocks.'
  soy:
    target: soja
    english: soya
    detail:
      target: También salsa de soja, tofu, lecitina y la proteína de soja de los embutidos.
      english: Also soy sauce, tofu, lecithin and the soya protein in sausages.
  sesame:
    target: sésamo
    english: sesame
    detail:
      target: También llamado ajonjolí. Incluye su aceite, el hummus y los panes, picos y mantecados que lo lleven.
      english: Also called “ajonjolí”. This includes its oil, hummus, and any bread, breadsticks and shortbreads that contain it.
  celery:
    target: apio
    english: celery
    detail:
      target: También en caldos, sopas y pastillas de caldo.
      english: Also in stocks, soups and stock cubes.
  mustard:
    target: mostaza
    english: mustard
    detail:
      target: También en vinagretas, mayonesas y adobos.
      english: Also in vinaigrettes, mayonnaise and marinades.
  sulphites:
    target: sulfitos
    english: sulphites
    detail:
      target: También en el vino, el vinagre, la fruta desecada y las gambas.
      english: Also in wine, vinegar, dried fruit and prawns.
  lupin:
    target: altramuces
    english: lupin
    detail:
      target: También la harina de altramuz en panes y bollería.
      english: Also lupin flour in bread and pastries.
  lactose:
    target: lactosa
    english: lactose
    detail:
      target: Leche, nata, queso fresco, bechamel, helados y algunos embutidos.
      english: Milk, cream, fresh cheese, béchamel, ice cream and some sausages.
  pork:
    target: cerdo
    english: pork
    detail:
      target: También jamón, chorizo, morcilla, tocino, manteca, gelatina y caldo con hueso de jamón.
      english: Also ham, chorizo, black pudding, pork fat, lard, gelatine and ham-bone stock.
  alcohol:
    target: alcohol
    english: alcohol
    detail:
      target: Tampoco vino, jerez, cerveza ni licor en salsas o postres.
      english: No wine, sherry, beer or liqueur in sauces or desserts either.
  vegetarian:
    target: carne, pescado y marisco
    english: meat, fish and seafood
    detail:
      target: 'Dieta vegetariana: tampoco jamón, pollo, atún, manteca, gelatina ni caldo de carne o de pescado.'
      english: 'Vegetarian diet: no ham, chicken, tuna, lard, gelatine, or meat or fish stock either.'
  vegan:
    target: productos de origen animal
    english: animal products
    detail:
      target: 'Dieta vegana: ni carne, jamón, pescado, marisco, huevo, lácteos o miel, ni manteca, gelatina o caldos de origen animal.'
      english: 'Vegan diet: no meat, ham, fish, seafood, egg, dairy or honey, and no lard, gelatine or stock of animal origin.'
  halal:
    target: cerdo, alcohol y carne que no sea halal
    english: pork, alcohol and meat that is not halal
    detail:
      target: 'Dieta halal: tampoco jamón, chorizo, morcilla, manteca, gelatina de cerdo ni vino en las salsas.'
      english: 'Halal diet: no ham, chorizo, black pudding, lard, pork gelatine or wine in sauces either.'
  kosher:
    target: cerdo, marisco y alimentos que no sean kosher
    english: pork, shellfish and food that is not kosher
    detail:
      target: 'Dieta kosher: tampoco jamón, manteca, calamar, pulpo ni carne junto con lácteos.'
      english: 'Kosher diet: no ham, lard, squid, octopus or meat together with dairy either.'
  wheelchair:
    target: silla de ruedas
    english: wheelchair
    detail:
      target: Hace falta un acceso sin escalones.
      english: Step-free access is needed.
  limited_walking:
    target: dificultad para caminar
    english: difficulty walking
    detail:
      target: Hacen falta un asiento y un recorrido corto, sin escaleras.
      english: A seat and a short route without stairs are needed.
  blind:
    target: ceguera
    english: blindness
    detail:
      target: Por favor, dé las indicaciones de palabra y ofrezca el brazo para guiar.
      english: Please give spoken directions and offer your arm as a guide.
  low_vision:
    target: baja visión
    english: low vision
    detail:
      target: Por favor, lea en voz alta lo que esté escrito.
      english: Please read out anything that is written.
  deaf:
    target: sordera
    english: deafness
    detail:
      target: Por favor, escriba lo que quiera decir.
      english: Please write down what you want to say.
  hard_of_hearing:
    target: pérdida de audición
    english: hearing loss
    detail:
      target: Por favor, hable de frente, despacio y con claridad.
      english: Please speak face to face, slowly and clearly.
  assistance_dog:
    target: perro de asistencia
    english: assistance dog
    detail:
      target: Tiene que acompañar siempre a la persona. Por favor, no lo distraiga.
      english: It must stay with the person at all times. Please do not distract it.
