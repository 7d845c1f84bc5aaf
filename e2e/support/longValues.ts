/** 60 characters, with Yoruba tone marks. */
export const LONG_NAME =
  "Olúwadámilọ́lá Chukwuemeka Abdulrahman Ògúnbánjọ-Nwachukwu Jr";

export const LONG_NOTE =
  "For the generator repair last week, and the diesel that you bought on Sunday. Thank you, and greet Mama and the children for me.";
