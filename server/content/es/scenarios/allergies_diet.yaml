note: >-
  Tell the waiter before you order, show the phrase, and ask for the “carta de alérgenos”, as businesses must provide allergen information.
  Ham and tuna turn up in vegetable dishes, almonds thicken sauces, and one fryer often cooks everything. If the answer is uncertain, do not
  eat the dish.
sections:
  Before ordering:
    show-allergen-menu:
      intent: ask_allergen_list
      target: ¿Me enseña la carta de alérgenos?
      english: Could you show me the allergen menu?
      responses:
        - target: Sí, viene plato por plato.
          meaning: Yes, it goes dish by dish.
        - target: Está en la cocina, ahora la traigo.
          meaning: It’s in the kitchen, I’ll fetch it.
    allergies-or-intolerances:
      speakerRole: staff
      target: ¿Alguna alergia o intolerancia?
      english: Any allergies or intolerances?
      responses:
        - target: Sí, se lo enseño por escrito.
          meaning: Yes, I’ll show you in writing.
        - target: No, ninguna.
          meaning: No, none.
    even-tiny-amount-dangerous:
      target: Incluso una cantidad mínima es peligrosa. ¿Puede avisar en cocina?
      english: Even a tiny amount is dangerous. Could you tell the kitchen?
      responses:
        - target: Ahora mismo hablo con el cocinero.
          meaning: I’ll speak to the chef right now.
        - target: Aviso, pero no podemos garantizar nada.
          meaning: I’ll tell them, but we can’t guarantee anything.
    read-label-packet:
      target: ¿Puedo leer la etiqueta del envase?
      english: May I read the label on the packet?
      responses:
        - target: Sí, se la traigo.
          meaning: Yes, I’ll bring it.
        - target: Ya hemos tirado el envase.
          meaning: We’ve already thrown the packet away.
    ask-dish-ingredients:
      intent: ask_dish_ingredients
      target: ¿Qué lleva este plato?
      english: What’s in this dish?
      responses:
        - target: Le traigo la lista de ingredientes.
          meaning: I’ll bring you the list of ingredients.
        - target: No lo sé seguro; lo pregunto en cocina.
          meaning: I’m not sure; I’ll ask the kitchen.
    state-food-allergy:
      intent: state_food_allergy
      target: Tengo alergia grave {allergen}. ¿Esto contiene ese ingrediente, aunque sean trazas?
      english: I have a severe allergy {allergen}. Does this contain that ingredient, even traces?
      slots: {allergen: to_food}
      responses:
        - target: No lo contiene, ni siquiera trazas.
          meaning: It doesn’t contain it, not even traces.
        - target: Lo contiene o puede contenerlo; no lo tome.
          meaning: It contains it or may do; don’t eat it.
        - target: No lo sé; voy a preguntar.
          meaning: I don’t know; I’ll ask.
    state-child-food-allergy:
      intent: state_child_food_allergy
      target: Mi hijo tiene alergia grave {allergen}. ¿Esto contiene ese ingrediente, aunque sean trazas?
      english: My child has a severe allergy {allergen}. Does this contain that ingredient, even traces?
      slots: {allergen: to_food=egg}
      responses:
        - target: No lo contiene, ni siquiera trazas.
          meaning: It doesn’t contain it, not even traces.
        - target: Lo contiene o puede contenerlo; no se lo dé.
          meaning: It contains it or may do; don’t give it to your child.
        - target: No lo sé; voy a preguntar.
          meaning: I don’t know; I’ll ask.
    state-food-intolerance:
      intent: state_food_intolerance
      target: Tengo intolerancia {allergen}.
      english: I have an intolerance {allergen}.
      slots: {allergen: to_intolerance_food=onion}
      responses:
        - target: Lo apunto para la cocina.
          meaning: I’ll note it for the kitchen.
        - target: Entonces es mejor que pida otro plato.
          meaning: Then you’d better order another dish.
    state-food-avoided:
      intent: state_food_avoided
      target: No como nada que lleve {food}.
      english: I don’t eat anything with {food} in it.
      slots: {food: food=pork}
      responses:
        - target: Le digo qué platos puede pedir.
          meaning: I’ll tell you which dishes you can order.
        - target: ¿Es por alergia?
          meaning: Is it because of an allergy?
          answers:
            - target: Sí, es una alergia.
              english: Yes, it’s an allergy.
            - target: No, no es alergia.
              english: No, it’s not an allergy.
    ask-contains-food:
      intent: ask_contains_food
      target: ¿Esto lleva {food}?
      english: Does this contain {food}?
      slots: {food: food=milk}
      responses:
        - target: Sí que lleva.
          meaning: Yes, it does.
        - target: No, la receta no lleva ese ingrediente.
          meaning: No, that ingredient isn’t in the recipe.
        - target: No lo sé; lo compruebo.
          meaning: I don’t know; I’ll check.
    ask-clean-utensils:
      intent: ask_clean_utensils
      target: ¿Pueden usar sartenes, tablas y utensilios limpios?
      english: Can you use clean pans, boards and utensils?
      responses:
        - target: Sí, se lo preparamos aparte.
          meaning: Yes, we’ll prepare it separately.
        - target: No podemos asegurar que no haya contacto.
          meaning: We can’t guarantee there will be no contact.
    ask-check-with-chef:
      intent: ask_check_with_chef
      target: ¿Puede confirmarlo con el cocinero?
      english: Could you check with the chef?
      responses:
        - target: Sí, ahora vuelvo.
          meaning: Yes, I’ll be right back.
        - target: No está, y yo no se lo puedo asegurar.
          meaning: The chef is out, and I can’t guarantee it.
  Finding a dish:
    ask-vegetarian-options:
      intent: ask_vegetarian_options
      target: ¿Tienen platos vegetarianos, sin jamón ni atún?
      english: Do you have vegetarian dishes, with no ham or tuna?
      responses:
        - target: Sí, están marcados en la carta.
          meaning: Yes, they’re marked on the menu.
        - target: Solo ensalada.
          meaning: Only salad.
    ask-vegan-options:
      intent: ask_vegan_options
      target: ¿Tienen platos veganos?
      english: Do you have vegan dishes?
      responses:
        - target: Sí, le enseño cuáles son.
          meaning: Yes, I’ll show you which they are.
        - target: En la carta no, pero pregunto en cocina.
          meaning: Not on the menu, but I’ll ask the kitchen.
    ask-gluten-free-options:
      intent: ask_gluten_free_options
      target: ¿Tienen platos sin gluten?
      english: Do you have gluten-free dishes?
      responses:
        - target: Sí, vienen indicados en la carta.
          meaning: Yes, they’re shown on the menu.
        - target: Hay algunos, pero pueden tener trazas.
          meaning: There are some, but they may have traces.
        - target: No tenemos, lo siento.
          meaning: We have none, sorry.
    ask-lactose-free-options:
      intent: ask_lactose_free_options
      target: ¿Tienen algo sin lactosa?
      english: Do you have anything lactose-free?
      responses:
        - target: Sí, tenemos varias cosas.
          meaning: Yes, we have several things.
        - target: Tengo que mirar la carta de alérgenos.
          meaning: I need to look at the allergen menu.
    ask-halal-options:
      intent: ask_halal_options
      target: ¿Tienen comida halal?
      english: Do you have halal food?
      responses:
        - target: Sí, la carne es halal.
          meaning: Yes, the meat is halal.
        - target: No, pero hay pescado y verduras.
          meaning: No, but there’s fish and vegetables.
    ask-kosher-options:
      intent: ask_kosher_options
      target: ¿Tienen comida kosher?
      english: Do you have kosher food?
      responses:
        - target: Solo por encargo.
          meaning: Only to order.
        - target: No, no tenemos.
          meaning: No, we don’t.
  Coeliac disease:
    coeliac-disease-gluten-including:
      dietaryRestriction: coeliac
      target: 'Tengo celiaquía: no puedo tomar gluten, ni trigo, ni cebada, ni centeno, ni avena, ni siquiera trazas. ¿Este plato es apto?'
      english: 'I have coeliac disease: I can’t have gluten, including wheat, barley, rye or oats, not even traces. Is this dish suitable?'
      responses:
        - target: No lleva gluten ni trazas, y se prepara aparte.
          meaning: It contains no gluten and no traces, and is prepared separately.
          suitability: unknown
        - target: Lleva gluten, no lo puede tomar.
          meaning: It contains gluten, you can’t have it.
          suitability: unsuitable
        - target: No sé si lleva gluten; voy a preguntar.
          meaning: I don’t know if it contains gluten; I’ll ask.
          suitability: unknown
    prevent-gluten-cross-contamination:
      dietaryRestriction: coeliac
      target: ¿Evitan la contaminación cruzada con gluten en la freidora y la plancha?
      english: Do you prevent gluten cross-contamination in the fryer and on the griddle?
      responses:
        - target: Para los platos sin gluten usamos aceite y utensilios aparte.
          meaning: We use separate oil and utensils for gluten-free dishes.
          suitability: unknown
        - target: Se hace todo junto con los rebozados.
          meaning: It’s all cooked together with battered food.
          suitability: unsuitable
        - target: No sé si lo separan; lo consulto.
          meaning: I don’t know if they separate it; I’ll check.
          suitability: unknown
    flour-or-bread-sauce:
      dietaryRestriction: coeliac
      target: ¿La salsa o la sopa llevan harina o pan?
      english: Is there flour or bread in the sauce or soup?
      responses:
        - target: No llevan harina, pan ni nada con gluten.
          meaning: They have no flour, bread or anything with gluten.
          suitability: unknown
        - target: Están espesadas con pan.
          meaning: They’re thickened with bread.
          suitability: unsuitable
        - target: No sé con qué las espesan.
          meaning: I don’t know what they’re thickened with.
          suitability: unknown
  Peanuts and tree nuts:
    severe-peanut-allergy-dish:
      dietaryRestriction: peanuts
      target: Tengo alergia grave al cacahuete. ¿Este plato lleva cacahuete, aunque sean trazas?
      english: I have a severe peanut allergy. Does this dish contain peanut, even traces?
      responses:
        - target: No lleva cacahuete ni trazas.
          meaning: It contains no peanut, and no traces.
          suitability: unknown
        - target: Lleva cacahuete, no lo pida.
          meaning: It contains peanut, don’t order it.
          suitability: unsuitable
        - target: No sé si lleva cacahuete; lo pregunto.
          meaning: I don’t know if it contains peanut; I’ll ask.
          suitability: unknown
    touched-peanuts-or-peanut:
      dietaryRestriction: peanuts
      target: ¿Ha podido estar en contacto con cacahuetes o aceite de cacahuete?
      english: Could it have been in contact with peanuts or peanut oil?
      responses:
        - target: En esta cocina no entra el cacahuete.
          meaning: No peanuts come into this kitchen.
          suitability: unknown
        - target: Se prepara donde usamos cacahuetes.
          meaning: It’s prepared where we use peanuts.
          suitability: unsuitable
        - target: No sé si ha habido contacto.
          meaning: I don’t know if there’s been any contact.
          suitability: unknown
    severe-allergy-tree-nuts:
      dietaryRestriction: tree_nuts
      target: Tengo alergia grave a los frutos secos, como almendras, nueces, avellanas y piñones. ¿Esto lleva alguno, aunque sean trazas?
      english: I have a severe allergy to tree nuts, such as almonds, walnuts, hazelnuts and pine nuts. Does this contain any, even traces?
      responses:
        - target: No lleva ningún fruto seco ni trazas.
          meaning: It contains no nuts, and no traces.
          suitability: unknown
        - target: Lleva frutos secos, no lo tome.
          meaning: It contains nuts, don’t eat it.
          suitability: unsuitable
        - target: No sé si lleva; voy a mirar la ficha.
          meaning: I don’t know if it does; I’ll check the recipe sheet.
          suitability: unknown
    sauce-contain-ground-nuts:
      dietaryRestriction: tree_nuts
      target: ¿La salsa lleva frutos secos molidos, como el romesco o la picada?
      english: Does the sauce contain ground nuts, as romesco or picada does?
      responses:
        - target: La salsa se hace sin frutos secos.
          meaning: The sauce is made without nuts.
          suitability: unknown
        - target: Lleva almendra y avellana molidas.
          meaning: It contains ground almond and hazelnut.
          suitability: unsuitable
        - target: Viene hecha y no sé qué lleva.
          meaning: It’s bought in and I don’t know what’s in it.
          suitability: unknown
  Milk and egg:
    allergic-milk-all-dairy:
      dietaryRestriction: milk
      target: Tengo alergia a la leche y a todos los lácteos. ¿Esto lleva leche, queso, nata o mantequilla, aunque sean trazas?
      english: I’m allergic to milk and all dairy. Does this contain milk, cheese, cream or butter, even traces?
      responses:
        - target: No lleva ningún lácteo, ni siquiera trazas.
          meaning: It contains no dairy, not even traces.
          suitability: unknown
        - target: Lleva lácteos, no lo puede tomar.
          meaning: It contains dairy, you can’t have it.
          suitability: unsuitable
        - target: No sé si lleva lácteos; lo consulto.
          meaning: I don’t know if it contains dairy; I’ll check.
          suitability: unknown
    lactose-free-isn-enough:
      dietaryRestriction: milk
      target: No basta con que sea sin lactosa. ¿El embutido o la salsa llevan proteína de leche?
      english: Lactose-free isn’t enough. Is there milk protein in the sausage or sauce?
      responses:
        - target: 'Lo he comprobado: no llevan nada de leche.'
          meaning: 'I’ve checked: they contain no milk at all.'
          suitability: unknown
        - target: El embutido lleva leche en polvo.
          meaning: The sausage contains milk powder.
          suitability: unsuitable
        - target: Sin ver la etiqueta, no lo sé.
          meaning: I can’t tell without seeing the label.
          suitability: unknown
    allergic-egg-dish-contain:
      dietaryRestriction: egg
      target: Tengo alergia al huevo. ¿Este plato lleva huevo de alguna forma, aunque sean trazas?
      english: I’m allergic to egg. Does this dish contain egg in any form, even traces?
      responses:
        - target: No lleva nada de huevo, ni siquiera trazas.
          meaning: It contains no egg at all, not even traces.
          suitability: unknown
        - target: Lleva huevo y no se puede quitar.
          meaning: It contains egg, which can’t be left out.
          suitability: unsuitable
        - target: No sé si lleva huevo; pregunto en cocina.
          meaning: I don’t know if it contains egg; I’ll ask the kitchen.
          suitability: unknown
    egg-coating-or-sauce:
      dietaryRestriction: egg
      target: ¿Hay huevo en el rebozado o en la salsa, como mayonesa o alioli?
      english: Is there egg in the coating or sauce, such as mayonnaise or aioli?
      responses:
        - target: Ni el rebozado ni la salsa llevan huevo.
          meaning: Neither the coating nor the sauce contains egg.
          suitability: unknown
        - target: Va rebozado con huevo.
          meaning: It’s coated with egg.
          suitability: unsuitable
        - target: Tengo que comprobar si llevan huevo.
          meaning: I need to check whether they contain egg.
          suitability: unknown
  Fish and shellfish:
    allergic-fish-contain-fish:
      dietaryRestriction: fish
      target: Tengo alergia al pescado, incluidos el atún y la anchoa. ¿Esto lleva pescado o caldo de pescado, aunque sean trazas?
      english: I’m allergic to fish, including tuna and anchovy. Does this contain fish or fish stock, even traces?
      responses:
        - target: No lleva pescado ni trazas, tampoco en el caldo.
          meaning: It contains no fish and no traces, not even in the stock.
          suitability: unknown
        - target: Está hecho con caldo de pescado.
          meaning: It’s made with fish stock.
          suitability: unsuitable
        - target: No sé de qué es el caldo.
          meaning: I don’t know what the stock is made from.
          suitability: unknown
    cooked-same-oil-or:
      dietaryRestriction: fish
      target: ¿Se cocina en el mismo aceite o plancha que el pescado?
      english: Is it cooked in the same oil or on the same griddle as fish?
      responses:
        - target: Se hace aparte, sin contacto con pescado.
          meaning: It’s cooked separately, with no contact with fish.
          suitability: unknown
        - target: Se fríe en el mismo aceite.
          meaning: It’s fried in the same oil.
          suitability: unsuitable
        - target: No sé dónde lo hacen; voy a ver.
          meaning: I don’t know where it’s cooked; I’ll go and see.
          suitability: unknown
    allergic-shellfish-both-crustaceans:
      dietaryRestriction: shellfish
      target: Tengo alergia al marisco, tanto crustáceos como moluscos, incluidos el calamar y el pulpo. ¿Este plato lleva alguno, aunque sean
        trazas?
      english: I’m allergic to shellfish, both crustaceans and molluscs, including squid and octopus. Does this dish contain any, even traces?
      responses:
        - target: No lleva crustáceos ni moluscos, ni siquiera trazas.
          meaning: It contains no crustaceans or molluscs, not even traces.
          suitability: unknown
        - target: Lleva gambas y calamar.
          meaning: It contains prawns and squid.
          suitability: unsuitable
        - target: No sé si lleva marisco; lo pregunto.
          meaning: I don’t know if it contains shellfish; I’ll ask.
          suitability: unknown
    contact-shellfish-stock-oil:
      dietaryRestriction: shellfish
      target: ¿Hay contacto con marisco en el caldo, el aceite o la plancha?
      english: Is there any contact with shellfish in the stock, the oil or on the griddle?
      responses:
        - target: No tiene ningún contacto con marisco.
          meaning: It has no contact with shellfish.
          suitability: unknown
        - target: El caldo se hace con cabezas de gamba.
          meaning: The stock is made with prawn heads.
          suitability: unsuitable
        - target: No lo sé seguro; déjeme confirmarlo.
          meaning: I’m not sure; let me confirm it.
          suitability: unknown
  Sesame and soy:
    allergic-sesame-also-called:
      dietaryRestriction: sesame
      target: Tengo alergia al sésamo, también llamado ajonjolí. ¿Esto lleva semillas, pasta o aceite de sésamo, aunque sean trazas?
      english: I’m allergic to sesame, also called ajonjolí. Does this contain sesame seeds, paste or oil, even traces?
      responses:
        - target: No lleva sésamo de ninguna forma, ni siquiera trazas.
          meaning: It contains no sesame in any form, not even traces.
          suitability: unknown
        - target: Lleva sésamo, no lo tome.
          meaning: It contains sesame, don’t eat it.
          suitability: unsuitable
        - target: No sé si lleva sésamo; lo miro.
          meaning: I don’t know if it contains sesame; I’ll look.
          suitability: unknown
    traces-sesame-bread-breadsticks:
      dietaryRestriction: sesame
      target: ¿El pan, los picos o los dulces tienen trazas de sésamo?
      english: Are there traces of sesame in the bread, breadsticks or sweets?
      responses:
        - target: No tienen sésamo ni trazas.
          meaning: They have no sesame, and no traces.
          suitability: unknown
        - target: Se hornean junto al pan de sésamo.
          meaning: They’re baked alongside the sesame bread.
          suitability: unsuitable
        - target: Vienen de fuera y no lo sé.
          meaning: They’re bought in and I don’t know.
          suitability: unknown
    allergic-soya-dish-contain:
      dietaryRestriction: soy
      target: Tengo alergia a la soja. ¿Este plato lleva soja o algún derivado, aunque sean trazas?
      english: I’m allergic to soya. Does this dish contain soya or anything made from it, even traces?
      responses:
        - target: No lleva soja ni derivados, ni siquiera trazas.
          meaning: It contains no soya or soya products, not even traces.
          suitability: unknown
        - target: Lleva salsa de soja.
          meaning: It contains soy sauce.
          suitability: unsuitable
        - target: No sé si lleva soja; voy a consultarlo.
          meaning: I don’t know if it contains soya; I’ll check.
          suitability: unknown
    soya-or-soya-lecithin:
      dietaryRestriction: soy
      target: ¿Hay soja o lecitina de soja en el aceite, el pan o el embutido?
      english: Is there soya or soya lecithin in the oil, bread or sausage?
      responses:
        - target: Lo he mirado y ninguno lleva soja.
          meaning: I’ve looked, and none contains soya.
          suitability: unknown
        - target: El embutido lleva proteína de soja.
          meaning: The sausage contains soya protein.
          suitability: unsuitable
        - target: No tengo las etiquetas para saberlo.
          meaning: I don’t have the labels to tell.
          suitability: unknown
  Vegetarian and vegan:
    vegetarian-don-eat-meat:
      dietaryRestriction: vegetarian
      target: 'Soy vegetariano: no como carne, jamón, pescado ni marisco. ¿Puedo comer este plato?'
      feminineForm: 'Soy vegetariana: no como carne, jamón, pescado ni marisco. ¿Puedo comer este plato?'
      english: 'I’m vegetarian: I don’t eat meat, ham, fish or shellfish. Can I eat this dish?'
      responses:
        - target: Es totalmente vegetariano.
          meaning: It’s completely vegetarian.
          suitability: unknown
        - target: Lleva trocitos de jamón.
          meaning: It has little pieces of ham in it.
          suitability: unsuitable
        - target: No sé si es vegetariano; lo pregunto.
          meaning: I don’t know if it’s vegetarian; I’ll ask.
          suitability: unknown
    contain-meat-stock-lard:
      dietaryRestriction: vegetarian
      target: ¿Lleva caldo de carne, manteca de cerdo o atún?
      english: Does it contain meat stock, lard or tuna?
      responses:
        - target: Nada de eso, solo verdura y aceite.
          meaning: None of those, just vegetables and oil.
          suitability: unknown
        - target: El caldo lleva hueso de jamón.
          meaning: The stock is made with ham bone.
          suitability: unsuitable
        - target: No sé cómo hacen el caldo.
          meaning: I don’t know how they make the stock.
          suitability: unknown
    vegan-don-eat-meat:
      dietaryRestriction: vegan
      target: 'Soy vegano: no como carne, pescado, huevo, lácteos ni miel. ¿Este plato es vegano?'
      feminineForm: 'Soy vegana: no como carne, pescado, huevo, lácteos ni miel. ¿Este plato es vegano?'
      english: 'I’m vegan: I don’t eat meat, fish, egg, dairy or honey. Is this dish vegan?'
      responses:
        - target: No lleva nada de origen animal.
          meaning: It contains nothing of animal origin.
          suitability: unknown
        - target: No es vegano, lleva huevo.
          meaning: It isn’t vegan, it contains egg.
          suitability: unsuitable
        - target: No sé si es vegano; lo consulto.
          meaning: I don’t know if it’s vegan; I’ll check.
          suitability: unknown
    make-no-animal-products:
      dietaryRestriction: vegan
      target: ¿Pueden prepararlo sin nada de origen animal, ni siquiera en la salsa?
      english: Can you make it with no animal products, not even in the sauce?
      responses:
        - target: Se lo hacemos vegano, con aceite de oliva.
          meaning: We’ll make it vegan, with olive oil.
          suitability: unknown
        - target: No se puede, ya lleva mantequilla.
          meaning: We can’t, it already has butter in it.
          suitability: unsuitable
        - target: Tengo que preguntar si se puede.
          meaning: I’ll have to ask if it’s possible.
          suitability: unknown
  Halal and kosher:
    only-eat-halal-food:
      dietaryRestriction: halal
      target: Solo como comida halal, sin cerdo ni alcohol. ¿Este plato es halal?
      english: I only eat halal food, with no pork or alcohol. Is this dish halal?
      responses:
        - target: Es halal, tenemos el certificado.
          meaning: It’s halal, we have the certificate.
          suitability: unknown
        - target: Esta carne no es halal.
          meaning: This meat isn’t halal.
          suitability: unsuitable
        - target: No sé si la carne es halal.
          meaning: I don’t know if the meat is halal.
          suitability: unknown
    cooked-wine-ham-chorizo:
      dietaryRestriction: halal
      target: ¿Se cocina con vino, jamón, chorizo o manteca de cerdo?
      english: Is it cooked with wine, ham, chorizo or lard?
      responses:
        - target: No lleva alcohol ni nada de cerdo.
          meaning: It contains no alcohol and no pork at all.
          suitability: unknown
        - target: La salsa lleva vino y jamón.
          meaning: The sauce contains wine and ham.
          suitability: unsuitable
        - target: No conozco la receta; voy a preguntar.
          meaning: I don’t know the recipe; I’ll ask.
          suitability: unknown
    only-eat-kosher-food:
      dietaryRestriction: kosher
      target: Solo como comida kosher. ¿Esto tiene certificado kosher?
      english: I only eat kosher food. Is this certified kosher?
      responses:
        - target: Está certificado y viene precintado.
          meaning: It’s certified and comes sealed.
          suitability: unknown
        - target: No tenemos nada kosher.
          meaning: We have nothing kosher.
          suitability: unsuitable
        - target: No sé si está certificado; miro el envase.
          meaning: I don’t know if it’s certified; I’ll check the packet.
          suitability: unknown
    prepared-kosher-utensils-no:
      dietaryRestriction: kosher
      target: ¿Se prepara con utensilios kosher, sin cerdo ni marisco y sin mezclar carne y leche?
      english: Is it prepared with kosher utensils, with no pork or shellfish and no mixing of meat and milk?
      responses:
        - target: La cocina es kosher y está supervisada.
          meaning: The kitchen is kosher and supervised.
          suitability: unknown
        - target: Usamos los mismos utensilios para todo.
          meaning: We use the same utensils for everything.
          suitability: unsuitable
        - target: No sé si lo cumple; pregunto al encargado.
          meaning: I don’t know if it complies; I’ll ask the manager.
          suitability: unknown
