import type { Position } from "@/outing/geo";

export type Place = Position & { name: string; city: string };

export const placeIn =
  (city: string) =>
  (name: string, lat: number, lon: number): Place => ({ name, city, lat, lon });

const lisbon = placeIn("Lisbon");
const amsterdam = placeIn("Amsterdam");
const kyoto = placeIn("Kyoto");

/** In the order that the scripted walk heads for them. */
export const LISBON = {
  se: lisbon("Largo da Sé", 38.7099, -9.1326),
  luzia: lisbon("Santa Luzia", 38.7116, -9.1304),
  sol: lisbon("Portas do Sol", 38.7126, -9.13),
  miguel: lisbon("São Miguel", 38.7117, -9.1287),
  remedios: lisbon("Rua dos Remédios", 38.7124, -9.127),
  doca: lisbon("Jardim do Tabaco", 38.7112, -9.1258),
};

export const AMSTERDAM = {
  brouwers: amsterdam("Brouwersgracht", 52.3809, 4.8878),
  markt: amsterdam("Noordermarkt", 52.3793, 4.8862),
  jordaan: amsterdam("Jordaan", 52.3762, 4.8806),
  prinsen: amsterdam("Prinsengracht", 52.3735, 4.8833),
  straatjes: amsterdam("Negen Straatjes", 52.3702, 4.8866),
  leidse: amsterdam("Leidseplein", 52.3643, 4.8829),
  vondel: amsterdam("Vondelpark", 52.3603, 4.8745),
};

export const KYOTO = {
  yasaka: kyoto("Higashiyama", 34.9985, 135.7793),
  ninen: kyoto("Sannenzaka", 34.9963, 135.7818),
  ponto: kyoto("Pontocho", 35.0062, 135.771),
  inari: kyoto("Fushimi Inari", 34.9671, 135.7727),
  nishiki: kyoto("Nishiki Market", 35.005, 135.7649),
  gion: kyoto("Gion", 35.0027, 135.775),
  maruyama: kyoto("Maruyama Park", 35.0038, 135.7812),
  nanzen: kyoto("Nanzen-ji", 35.0114, 135.7938),
};
